import analysis from './analysis.json'
import auth from './auth.json'
import bigScreen from './bigScreen.json'
import connectedSystems from './connectedSystems.json'
import errors from './errors.json'
import externalSeries from './externalSeries.json'
import forecast from './forecast.json'
import history from './history.json'
import imports from './imports.json'
import live from './live.json'
import members from './members.json'
import more from './more.json'
import navigation from './navigation.json'
import policies from './policies.json'
import reports from './reports.json'
import terms from './terms.json'
import ui from './ui.json'
import zones from './zones.json'

export const englishBundles = [
  analysis,
  auth,
  bigScreen,
  connectedSystems,
  errors,
  externalSeries,
  forecast,
  history,
  imports,
  live,
  members,
  more,
  navigation,
  policies,
  reports,
  terms,
  ui,
  zones,
]
