// Defines the background task before the system can deliver an event to it.
import '@/app/phone/location/locationTask';
import { registerApp } from '@/app/entry/registerApp';
import { createPhoneServices } from '@/app/phone/phoneServices';

registerApp(createPhoneServices());
