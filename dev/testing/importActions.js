import { fireEvent, screen } from '@testing-library/react-native'

/** Picks a file on the Data import screen, which opens its preview. */
export async function chooseCsvFile(app, { name = 'customs.csv', content }) {
  app.setPickedFile({ name, content })
  fireEvent.press(await screen.findByRole('button', { name: 'Choose CSV file' }))
}
