import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import Beef from 'lucide-react-native/icons/beef';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Fish from 'lucide-react-native/icons/fish';
import Milk from 'lucide-react-native/icons/milk';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';
import type { IconComponent, Tone } from '../../design-system';

interface CategoryStyle {
  icon: IconComponent;
  tone: Tone;
}

// Categories are the retailer's free text, so the first matching keyword decides.
const CATEGORY_STYLES: readonly (CategoryStyle & { keywords: RegExp })[] = [
  { keywords: /frozen|ice cream|congelad/i, icon: Snowflake, tone: 'info' },
  {
    keywords: /dairy|milk|cheese|yog|egg|l[aá]cte|leche|huevo/i,
    icon: Milk,
    tone: 'info',
  },
  {
    keywords: /fruit|veg|produce|herb|frut|verdur/i,
    icon: Apple,
    tone: 'success',
  },
  { keywords: /bak|bread|pastr|panader/i, icon: Croissant, tone: 'warning' },
  { keywords: /meat|butcher|deli|poultry|carn/i, icon: Beef, tone: 'danger' },
  { keywords: /fish|seafood|pescad/i, icon: Fish, tone: 'info' },
  {
    keywords: /wine|beer|spirit|alcohol|vino|cerveza/i,
    icon: Wine,
    tone: 'violet',
  },
  {
    keywords: /drink|beverage|juice|coffee|bebida/i,
    icon: CupSoda,
    tone: 'success',
  },
  {
    keywords: /snack|sweet|candy|biscuit|dulce/i,
    icon: Cookie,
    tone: 'warning',
  },
  {
    keywords: /pantry|cupboard|pasta|rice|cereal|despensa/i,
    icon: Wheat,
    tone: 'warning',
  },
  {
    keywords: /house|clean|care|hogar|limpieza/i,
    icon: SprayCan,
    tone: 'violet',
  },
  { keywords: /baby|beb[eé]/i, icon: Baby, tone: 'violet' },
  { keywords: /\bpets?\b|mascota/i, icon: PawPrint, tone: 'neutral' },
];

const DEFAULT_STYLE: CategoryStyle = { icon: ShoppingBasket, tone: 'neutral' };

export function getCategoryStyle(category: string): CategoryStyle {
  return (
    CATEGORY_STYLES.find(({ keywords }) => keywords.test(category)) ??
    DEFAULT_STYLE
  );
}
