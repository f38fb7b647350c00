import { openBrowserAsync } from 'expo-web-browser';
import { API_URL } from '../infra/api-address';
import { toastError } from '../ui';

/** Opens one of the server's public pages. */
export function openPage(path: '/terms' | '/privacy'): void {
  openBrowserAsync(`${API_URL}${path}`).catch(toastError);
}
