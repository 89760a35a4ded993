"""Writes a report's Markdown from its summary.

In `templates`, `report.md.jinja` lays out the paragraphs and tables for every language, and
`<language>.jinja` has the wording.
"""

import re
from datetime import date

from babel.lists import format_list
from jinja2 import Environment, PackageLoader, StrictUndefined

from tallyport.analytics.analysis.groups import DECLINE_THRESHOLD_PERCENT
from tallyport.analytics.periods import Period
from tallyport.enums import Language
from tallyport.reports.formatting import ReportFormatter, format_change, format_percent
from tallyport.reports.summary_schemas import ReportSummary

INLINE_SYNTAX_PATTERN = re.compile(r"[\\`*_\[\]<>|~&#]")


def escape_markdown(text: str) -> str:
    """Return `text` as one line that Markdown shows literally. It must not start a block."""
    return INLINE_SYNTAX_PATTERN.sub(r"\\\g<0>", " ".join(text.split()))


def join_lines(text: str, separator: str) -> str:
    """Join the indented lines of a template block into one line of Markdown."""
    return separator.join(line.strip() for line in text.splitlines() if line.strip()) + "\n"


ENVIRONMENT = Environment(
    loader=PackageLoader("tallyport.reports"),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
ENVIRONMENT.filters.update(
    escape_markdown=escape_markdown,
    format_change=format_change,
    format_list=format_list,
    format_percent=format_percent,
    join_lines=join_lines,
    parse_period=Period.from_key,
)


def render_report(
    summary: ReportSummary, *, period: Period, language: Language, version: int, today: date
) -> str:
    markdown = ENVIRONMENT.get_template("report.md.jinja").render(
        dict(summary),
        period=period,
        language=language,
        version=version,
        today=today,
        decline_threshold=DECLINE_THRESHOLD_PERCENT,
        formatter=ReportFormatter(language, summary.currency),
    )
    return re.sub(r"\n{3,}", "\n\n", markdown).strip() + "\n"
