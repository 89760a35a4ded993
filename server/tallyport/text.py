"""Character tables that imports and policy search share."""

FULL_WIDTH_OFFSET = ord("！") - ord("!")
FULL_WIDTH_TRANSLATION = {
    code_point + FULL_WIDTH_OFFSET: chr(code_point) for code_point in range(ord("!"), ord("~") + 1)
}
"""A `str.translate` table from each full-width form to its ASCII character."""
