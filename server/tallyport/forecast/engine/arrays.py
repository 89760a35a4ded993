"""Array type and month axis shared by the engine's steps."""

from datetime import date

import numpy as np
import pandas as pd
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]


def list_months(start_month: date, month_count: int) -> list[date]:
    return list(pd.date_range(start_month, periods=month_count, freq="MS").date)
