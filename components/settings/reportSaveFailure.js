import { showToast } from '../../stores/toastStore';
import { getErrorMessage } from '../../utils/errors';

export function reportSaveFailure(error) {
  showToast(`Not saved. ${getErrorMessage(error)}`);
}
