import { useShowToast } from '@/design';
import { useServices } from '@/services/ServicesContext';

/** Returns the function that tells the user that an edit exceeded the card limit. */
export function useLimitFeedback(): () => void {
  const showToast = useShowToast();
  const { haptics } = useServices();
  return () => {
    showToast('Card limit reached', 'error');
    haptics.triggerFeedback('limitRefused');
  };
}
