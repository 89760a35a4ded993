"""A mail sender for machines without an SMTP server."""

from collections import defaultdict


class ConsoleMailSender:
    """Prints each mail, and keeps it so that tests and scripts can read one-time codes."""

    def __init__(self) -> None:
        self._mails_by_recipient: dict[str, list[dict[str, str]]] = defaultdict(list)

    def check_connection(self) -> None:
        """The console is always available."""

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        self._mails_by_recipient[recipient].insert(0, {"subject": subject, "body": body})
        print(f"\nMail to {recipient}: {subject}\n{body}\n", flush=True)

    def list_mails(self, email: str) -> dict[str, list[dict[str, str]]]:
        """Return the mails sent to `email`, newest first."""
        return {"items": self._mails_by_recipient[email]}
