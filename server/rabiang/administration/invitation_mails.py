import structlog

from rabiang.adapters.mail import Mail, MailSender

logger = structlog.get_logger()

# The recipient has no account yet, so their language is unknown.
SUBJECT = "คำเชิญเข้าร่วม {name} (Invitation to Rabiang)"
BODY = """\
{inviter} เชิญคุณเข้าร่วม {name} ในแอประเบียง
เปิดลิงก์นี้บนโทรศัพท์ที่ติดตั้งแอปแล้ว ลิงก์ใช้ได้ครั้งเดียวภายใน {day_count} วัน

{link}

{inviter} invited you to join {name} on Rabiang.
Open the link on a phone that has the app. It works once, within {day_count} days.
"""


def build_invitation_mail(email: str, name: str, inviter: str, link: str, day_count: int) -> Mail:
    body = BODY.format(name=name, inviter=inviter, link=link, day_count=day_count)
    return Mail(email, SUBJECT.format(name=name), body)


async def send_mails(mail_sender: MailSender, mails: list[Mail]) -> None:
    """One refused address does not stop the rest."""
    for mail in mails:
        try:
            await mail_sender.send(mail)
        except Exception as error:
            logger.error("invitation_mail_failed", error_type=type(error).__name__)
