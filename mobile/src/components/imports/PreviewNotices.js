import { useTranslation } from 'react-i18next'

import { Notice } from '@/components/common'

/** Facts about the valid rows that the steward should know before the commit. */
export function PreviewNotices({ preview }) {
  const { t } = useTranslation()
  const { rowsOk, overlaps, futureRowCount, newCategories, newCategoryCount } = preview
  const categoryNames =
    newCategoryCount > newCategories.length ? [...newCategories, '…'] : newCategories

  return (
    <>
      {rowsOk === 0 && <Notice tone="red">{t('errors.no_valid_rows')}</Notice>}
      {overlaps.map(({ source, importType, rowCount }) => (
        <Notice key={`${source} ${importType}`} tone="amber" title={t('imports.overlapTitle')}>
          {importType
            ? t('imports.typeOverlap', {
                count: rowCount,
                typeName: t(`imports.types.${importType}.name`),
              })
            : t('imports.sourceOverlap', { count: rowCount, source: t(`terms.source.${source}`) })}
        </Notice>
      ))}
      {futureRowCount > 0 && (
        <Notice tone="amber" icon="calendar-alert">
          {t('imports.futureRows', { count: futureRowCount })}
        </Notice>
      )}
      {newCategoryCount > 0 && (
        <Notice icon="tag-outline" title={t('imports.newCategories', { count: newCategoryCount })}>
          {categoryNames.join(' · ')}
        </Notice>
      )}
    </>
  )
}
