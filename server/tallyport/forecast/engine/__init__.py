"""Forecast model: no database, HTTP or clock.

The entry point is `pipeline.compute_forecast`. This module imports nothing, so that the API
process can import `types` without loading scikit-learn and statsmodels.
"""
