export interface MapDestination {
  address: string;
  lat: number | null;
  lng: number | null;
}

/** The `open…` methods reject if the phone has no app for the request. */
export interface SystemService {
  openSettings(): Promise<void>;
  openMap(destination: MapDestination): Promise<void>;
  openDialer(phoneNumber: string): Promise<void>;
  vibrate(): void;
  hideSplashScreen(): void;
}
