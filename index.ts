import { registerApp } from '@/app/entry/registerApp';
import { createPhoneServices } from '@/app/phone/phoneServices';

registerApp(createPhoneServices());
