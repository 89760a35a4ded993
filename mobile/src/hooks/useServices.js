import { createContext, useContext } from 'react'

export const ServicesContext = createContext(null)

/** @returns {ReturnType<import('@/services/native').createNativeServices>} */
export function useServices() {
  return useContext(ServicesContext)
}
