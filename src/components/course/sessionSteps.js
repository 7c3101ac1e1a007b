import BookOpen from 'lucide-react-native/icons/book-open';
import Hand from 'lucide-react-native/icons/hand';
import Repeat from 'lucide-react-native/icons/repeat';

export const STEP_DETAILS = {
  warmUp: { icon: Hand, title: 'Warm-up', purpose: 'Loosen your fingers' },
  lesson: { icon: BookOpen, title: 'Lesson', purpose: 'Learn one new thing' },
  review: { icon: Repeat, title: 'Review', purpose: 'Polish your weakest bars' },
};
