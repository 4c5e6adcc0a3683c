/** The background lookup of a saved campaign's pin. It continues after the form has closed. */
import { useMutation, useMutationState } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { locateCampaign } from '@/workflows/locateCampaign';

const MUTATION_KEY = ['locateCampaign'];

export function useLocateCampaign() {
  const { store } = useSession();
  const { functions } = useServices();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (campaign) => locateCampaign({ store, functions }, campaign),
  }).mutate;
}

/** The status of the last lookup of this address: pending, error, success or undefined. */
export function useLookupStatus({ id, address }) {
  const lookups = useMutationState({ filters: { mutationKey: MUTATION_KEY } });
  return lookups.findLast(({ variables }) => variables.id === id && variables.address === address)
    ?.status;
}
