from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current UTC time, truncated to the API's precision of one millisecond."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)
