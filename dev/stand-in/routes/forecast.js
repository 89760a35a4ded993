const RUN_ID = '00000000-0000-4000-8000-0000000000f1'
const NEXT_RUN_ID = '00000000-0000-4000-8000-0000000000f2'
const FINISHED_AT = '2026-01-05T09:30:04+08:00'

function buildMonths(firstYear, monthCount, fields) {
  return Array.from({ length: monthCount }, (_, index) => ({
    month: new Date(Date.UTC(firstYear, index)).toISOString().slice(0, 7),
    ...fields,
  }))
}

export function createState() {
  return {
    forecast: {
      actuals: buildMonths(2020, 72, { value: '1000000.00' }),
      points: buildMonths(2026, 12, {
        predicted: '1150000.00',
        lower: '1050000.00',
        upper: '1260000.00',
        changePercent: '15.0',
      }),
      mape: '6.1',
      variablesUsed: 396,
      hasHistoryChanged: false,
      eligibility: {
        canRun: true,
        scope: 'zone',
        monthCount: 72,
        requiredMonthCount: 72,
        missingMonths: [],
        incompleteMonth: null,
      },
      latestRun: {
        id: RUN_ID,
        metric: 'goodsValue',
        state: 'done',
        queuedAt: '2026-01-05T09:30:00+08:00',
        startedAt: '2026-01-05T09:30:01+08:00',
        finishedAt: FINISHED_AT,
        error: null,
      },
      result: {
        runId: RUN_ID,
        scope: 'zone',
        finishedAt: FINISHED_AT,
        modelName: 'gaussianProcess+neuralNetwork',
        estimators: ['gaussianProcess', 'neuralNetwork'],
        seasonalNaiveMape: '13.0',
        variablesDropped: 4,
        predictedTotal: '13800000.00',
        previousTotal: '12000000.00',
        changePercent: '15.0',
        holdoutPoints: buildMonths(2025, 12, {
          predicted: '1061000.00',
          actual: '1000000.00',
          errorPercent: '6.1',
        }),
        drivers: [
          {
            kind: 'springFestival',
            seriesCode: null,
            label: null,
            leadMonths: 0,
            direction: 'negative',
            relativeSize: 1,
          },
          {
            kind: 'externalSeries',
            seriesCode: 'FX_JPY',
            label: { en: 'Yuan per yen', zh: '日元兑人民币汇率' },
            leadMonths: 4,
            direction: 'positive',
            relativeSize: 0.3,
          },
        ],
      },
    },
  }
}

export const routes = [
  {
    route: 'GET /forecast',
    sample: { query: { metric: 'goodsValue' } },
    handle: ({ state, query }) => ({ ...state.forecast, metric: query.metric }),
  },
  {
    route: 'POST /forecast/runs',
    sample: { body: { metric: 'goodsValue' } },
    handle({ state, body }) {
      state.forecast.latestRun = {
        id: NEXT_RUN_ID,
        metric: body.metric,
        state: 'queued',
        queuedAt: '2026-04-11T14:00:00+08:00',
        startedAt: null,
        finishedAt: null,
        error: null,
      }
      return state.forecast.latestRun
    },
  },
]
