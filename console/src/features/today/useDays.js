import { useSearchParams } from 'wouter';
import { useData } from '../../parts';

/** The days that wait for a sign-off, and the `date` in view: that of the URL, or else the last to have ended. */
export function useDays() {
  const query = useData('/console/days');
  const [inUrl, setInUrl] = useSearchParams();
  return {
    query,
    date: inUrl.get('date') || query.data?.last_ended,
    choose: date => setInUrl({ date }, { replace: true }),
  };
}
