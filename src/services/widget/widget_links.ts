export type WidgetLink =
  { target: 'pet'; petId: string } | { target: 'pets' | 'unlock' }

export const URL_SCHEME = 'pawrasol'

export function createWidgetUrl(link: WidgetLink): string {
  const path = link.target === 'pet' ? `pet/${link.petId}` : link.target
  return `${URL_SCHEME}://${path}`
}

/** Returns undefined for a URL that `createWidgetUrl` cannot produce. */
export function parseWidgetUrl(url: string): WidgetLink | undefined {
  const [scheme, target, petId] = url.split(/:?\/+/)
  if (scheme !== URL_SCHEME) return undefined
  if (target === 'pet' && petId) return { target, petId }
  return target === 'pets' || target === 'unlock' ? { target } : undefined
}
