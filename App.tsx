import { useState } from 'react';
import { Root } from '@/app/Root';
import { Diagnostics } from '@/services/diagnostics';
import { openStorage } from '@/services/storage';
import { deviceMedium } from '@/services/storage/deviceMedium';
import { openSaveStore } from '@/state/saveStore';

export default function App() {
  const [store] = useState(() => openSaveStore(openStorage(deviceMedium), Diagnostics));
  return <Root store={store} />;
}
