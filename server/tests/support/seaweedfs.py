import json
import os
import secrets

from obstore.exceptions import BaseError
from obstore.store import S3Store

from tests.support.processes import ServiceProcess, reserve_port

BUCKET = "rabiang"
ACCESS_KEY_ID = "rabiang"


class SeaweedProcess(ServiceProcess):
    """A real S3-compatible server. `s3_settings` holds the server's settings for it."""

    def __init__(self, directory):
        secret_key = secrets.token_hex(16)
        identity = {
            "name": ACCESS_KEY_ID,
            "credentials": [{"accessKey": ACCESS_KEY_ID, "secretKey": secret_key}],
            "actions": ["Admin"],
        }
        data_directory = directory / "seaweedfs"
        data_directory.mkdir()
        (data_directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
        ports = {
            f"{component}.port{suffix}": reserve_port()
            for component in ("master", "volume", "filer", "s3")
            for suffix in ("", ".grpc")
        }
        options = {
            **ports,
            "dir": data_directory,
            "ip": "127.0.0.1",
            "ip.bind": "127.0.0.1",
            "master.telemetry": "false",
            "master.electionTimeout": "500ms",
            "filer.localSocket": "filer.sock",
            "s3": "true",
            "s3.config": "s3.json",
            "s3.localSocket": "s3.sock",
            "s3.port.iceberg": 0,
        }
        command = ["weed", "server", *(f"-{name}={value}" for name, value in options.items())]
        # One volume is enough. By default, a bucket takes seven of the server's eight.
        env = os.environ | {"WEED_MASTER_VOLUME_GROWTH_COPY_1": "1"}
        log_path = directory / "seaweedfs.log"
        super().__init__(command, log_path, ports["s3.port"], cwd=data_directory, env=env)
        self.s3_settings = {
            "s3_bucket": BUCKET,
            "s3_endpoint": self.url,
            "s3_access_key_id": ACCESS_KEY_ID,
            "s3_secret_access_key": secret_key,
        }
        self.store = S3Store(
            BUCKET,
            endpoint=self.url,
            access_key_id=ACCESS_KEY_ID,
            secret_access_key=secret_key,
            client_options={"allow_http": True},
            retry_config={"max_retries": 0},
        )

    async def is_ready(self):
        """The first write creates the bucket. SeaweedFS 4.18 holds the second for up to 20 s."""
        try:
            for _ in range(2):
                await self.store.put_async("ready", b"ready")
            await self.store.delete_async("ready")
        except BaseError:
            return False
        return True
