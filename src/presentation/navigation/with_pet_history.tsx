import type { ComponentType, ReactElement } from 'react'
import type { PetHistory } from '../../domain/pet_document'
import { usePetHistory } from '../hooks/use_pet_history'
import type { PageProps, StackParamList } from './routes'

export type PetPageProps<Name extends keyof StackParamList> =
  PageProps<Name> & { history: PetHistory }

/** Gives `Page` the history of the pet that its route names. */
export function withPetHistory<
  Props extends { route: { params: { petId: string } } }
>(Page: ComponentType<Props & { history: PetHistory }>): ComponentType<Props> {
  return function PageWithHistory(props: Props): ReactElement | null {
    const { petId } = props.route.params
    const history = usePetHistory(petId)
    return history ? <Page key={petId} {...props} history={history} /> : null
  }
}
