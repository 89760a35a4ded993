"""Breaks one month, quarter or year down by time, category or age band."""
