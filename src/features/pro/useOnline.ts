import { create } from 'zustand';
import { network } from '../../device/network';

export const useOnline = create(() => true);

network.watch((isOnline) => useOnline.setState(isOnline));
