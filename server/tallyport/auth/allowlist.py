"""The addresses that may sign up without an invitation and create zones."""

from tallyport.settings import ApiSettings


def is_allowlisted(email: str, *, settings: ApiSettings) -> bool:
    entries = {entry.strip().lower() for entry in settings.signup_allowlist.split(",")}
    domain = email.rpartition("@")[2]
    return not entries.isdisjoint({"*", email, f"@{domain}"})
