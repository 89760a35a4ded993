export { Chart } from './Chart'
export { DonutChart } from './DonutChart'
export { RankedBars } from './RankedBars'
