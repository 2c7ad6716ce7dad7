// uuid needs `crypto.getRandomValues`, and the printer encoder needs `structuredClone`.
// Neither exists in Hermes or React Native 0.86.
import 'react-native-get-random-values';
import {deserialize, serialize} from '@ungap/structured-clone';

globalThis.structuredClone = value => deserialize(serialize(value));
