from tallyport.errors import InvalidRequestError


class NoDataForPeriodError(InvalidRequestError):
    code = "no_data_for_period"
