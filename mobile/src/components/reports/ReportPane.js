import { useTranslation } from 'react-i18next'

import { Notice, QueryState, ScrollPane } from '@/components/common'

import { ReportPreview } from './ReportPreview'

/** The scrolling preview of the report that `query` loads. */
export function ReportPane({ query }) {
  const { t } = useTranslation()
  return (
    <ScrollPane onRefresh={query.refetch}>
      <QueryState query={query} skeleton="text">
        {({ contentMd, summary, language, hasDataChanged }) => (
          <>
            {hasDataChanged && (
              <Notice tone="amber" icon="update" title={t('reports.dataChanged')}>
                {t('reports.dataChangedDetail')}
              </Notice>
            )}
            <ReportPreview contentMd={contentMd} summary={summary} language={language} />
          </>
        )}
      </QueryState>
    </ScrollPane>
  )
}
