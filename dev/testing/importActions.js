import { pressButton } from './controls'

/** Picks a file on the Data import screen, which opens its preview. */
export async function chooseCsvFile(app, { name = 'customs.csv', content }) {
  app.setPickedFile({ name, content })
  await pressButton('Choose CSV file')
}
