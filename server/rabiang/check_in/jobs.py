from rabiang.check_in.expiry import close_expired_sessions

SWEEPS = [close_expired_sessions]
