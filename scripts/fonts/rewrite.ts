import { rewriteIcons } from './icons';
import { rewriteLetters } from './letters';

const OUT_DIR = 'assets/fonts';

void rewriteLetters(OUT_DIR);
void rewriteIcons(OUT_DIR);
