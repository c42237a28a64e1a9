import { listOpenSchemes, matchSchemes, type Scheme, type SchemeMatch } from '@/domain/schemes/matching';
import { useHomeClock } from '@/hooks/plan/useHomeClock';
import { useHome } from '@/hooks/useHome';
import { useHomeSession } from '@/hooks/useHomeSession';
import { useReferenceList, type ReferenceList } from '@/hooks/useReferenceList';

interface SchemeMatches extends Omit<ReferenceList<Scheme>, 'items'> {
  /** Undefined while the list of schemes is unknown. */
  matches: SchemeMatch[] | undefined;
  /** Whether the home's country has any open scheme, matching or not. */
  isCountryCovered: boolean;
}

export function useSchemeList(): ReferenceList<Scheme> {
  const { services } = useHomeSession();
  return useReferenceList('schemes', () => services.schemes.fetchSchemes());
}

export function useSchemeMatches(): SchemeMatches {
  const home = useHome();
  const { today } = useHomeClock();
  const { items, ...listState } = useSchemeList();
  return {
    ...listState,
    matches: items && matchSchemes(items, home, today),
    isCountryCovered: listOpenSchemes(items ?? [], home.countryCode, today).length > 0,
  };
}
