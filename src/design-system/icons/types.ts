export type { LucideIcon as IconComponent } from 'lucide-react-native';
