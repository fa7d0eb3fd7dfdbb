import { RoadbookPage } from '@/pages/routes/roadbook';
import { Stack } from '../stack';

export const roadbookScreens = <Stack.Screen name="Roadbook" component={RoadbookPage} />;
