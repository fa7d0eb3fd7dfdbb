import { ConversionPage } from '@/pages/routes/conversion';
import { NewRoutePage } from '@/pages/routes/new-route';
import { RouteDetailPage } from '@/pages/routes/route-detail';
import { TrackDetailPage } from '@/pages/routes/track-detail';
import { Stack } from '../stack';

export const routesScreens = (
  <>
    <Stack.Screen name="NewRoute" component={NewRoutePage} />
    <Stack.Screen name="RouteDetail" component={RouteDetailPage} />
    <Stack.Screen name="Conversion" component={ConversionPage} />
    <Stack.Screen name="TrackDetail" component={TrackDetailPage} />
  </>
);
