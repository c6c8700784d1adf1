import moment from 'moment';
import 'moment/locale/bg';
import 'moment/locale/de';
import 'moment/locale/el';
import 'moment/locale/es';
import 'moment/locale/hr';
import 'moment/locale/it';
import 'moment/locale/pl';
import 'moment/locale/pt';
import 'moment/locale/ro';
import 'moment/locale/ru';
import 'moment/locale/sq';
import 'moment/locale/tr';
import 'moment/locale/uk';

// Importing a locale also makes it the global one.
moment.locale('en');
