"""Turns a file into validated values, without a database, HTTP or a clock.

`decoding` gives text, `reader` finds its `Table`, and `values` parses that table's cells.
"""
