import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button, FilterBar, FilterPill, Notice, Row, SearchField } from '@/components/common'
import { useIsOnline } from '@/hooks/useIsOnline'
import { usePermissions } from '@/hooks/usePermissions'

import { buildLevelOptions, MAX_TITLE_LENGTH } from './policyFields'
import { ALL_OPTION } from './usePolicySearch'

function buildYearOptions(years, selectedYear, t) {
  const values = new Set([ALL_OPTION, ...years.map(String), selectedYear])
  return [...values].map((value) => ({
    value,
    label: value === ALL_OPTION ? t('policies.allYears') : value,
  }))
}

export function PolicySearchBar({ search }) {
  const { t } = useTranslation()
  const { canManageZone } = usePermissions()
  const isOnline = useIsOnline()
  const { filters, updateFilters } = search

  return (
    <>
      <Row>
        <View style={styles.searchField}>
          <SearchField
            value={filters.keyword}
            onChangeText={(keyword) => updateFilters({ keyword })}
            placeholder={t('policies.search')}
            maxLength={MAX_TITLE_LENGTH}
          />
        </View>
        {canManageZone && (
          <Button
            icon="plus"
            label={t('policies.add')}
            disabled={!isOnline}
            onPress={() => router.navigate('/policies/new')}
          />
        )}
      </Row>
      <FilterBar>
        <FilterPill
          label={t('policies.fields.level')}
          value={filters.level}
          options={[{ value: ALL_OPTION, label: t('policies.allLevels') }, ...buildLevelOptions(t)]}
          onChange={(level) => updateFilters({ level })}
        />
        <FilterPill
          label={t('policies.year')}
          value={filters.year}
          options={buildYearOptions(search.query.data?.years ?? [], filters.year, t)}
          onChange={(year) => updateFilters({ year })}
        />
      </FilterBar>
      {search.isKeywordTooShort && <Notice>{t('errors.keyword_too_short')}</Notice>}
    </>
  )
}

const styles = StyleSheet.create({
  searchField: { flex: 1 },
})
