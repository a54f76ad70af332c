import { Image } from 'react-native';
import logoImage from '../../../assets/logo.png';

export default function Logo({ size }) {
  return <Image source={logoImage} aria-hidden style={{ width: size, height: size }} />;
}
