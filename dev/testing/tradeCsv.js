const HEADER =
  'occurredAt,direction,source,orderCount,goodsValue,freightKg,taxPaid,category,buyerAgeBand'

/** Returns a file of trade records. Each of `lines` has the nine required columns, in order. */
function buildTradeCsv(lines) {
  return [HEADER, ...lines].join('\n')
}

module.exports = { buildTradeCsv }
