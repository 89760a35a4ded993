module.exports = [{ name: 'more', path: '/more' }]
