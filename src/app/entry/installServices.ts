import NetInfo from '@react-native-community/netinfo';
import { getGetHealthUrl, updateDefaultConnection } from '@/shared/api';
import { setServices, type AppServices } from '@/shared/platform';

export function installServices(services: AppServices): void {
  setServices(services);
  updateDefaultConnection({ baseUrl: services.apiUrl, adapter: services.httpAdapter, token: null });
  // By default NetInfo polls a Google host.
  NetInfo.configure({
    reachabilityUrl: `${services.apiUrl}${getGetHealthUrl()}`,
    reachabilityTest: async (response) => response.ok,
  });
}
