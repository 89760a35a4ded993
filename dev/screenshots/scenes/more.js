const GOVERNMENT_LOGIN = 'government@example.com'

module.exports = [
  { name: 'more', path: '/more' },
  {
    name: 'more-government-offline',
    path: '/more',
    login: GOVERNMENT_LOGIN,
    prepare: ({ setOffline }) => setOffline(),
  },
  { name: 'more-profile', path: '/profile' },
  { name: 'more-language', path: '/language' },
  { name: 'link-forbidden', path: '/members', login: GOVERNMENT_LOGIN },
  { name: 'link-not-found', path: '/unknown' },
]
