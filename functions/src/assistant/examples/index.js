import admin from './admin.json' with { type: 'json' };
import form from './form.json' with { type: 'json' };
import illness from './illness.json' with { type: 'json' };
import missed from './missed.json' with { type: 'json' };
import motivation from './motivation.json' with { type: 'json' };
import nutrition from './nutrition.json' with { type: 'json' };
import other from './other.json' with { type: 'json' };
import pain from './pain.json' with { type: 'json' };
import progress from './progress.json' with { type: 'json' };
import reschedule from './reschedule.json' with { type: 'json' };
import soreness from './soreness.json' with { type: 'json' };
import swap from './swap.json' with { type: 'json' };
import thanks from './thanks.json' with { type: 'json' };
import tooEasy from './tooEasy.json' with { type: 'json' };
import tooHard from './tooHard.json' with { type: 'json' };
import travel from './travel.json' with { type: 'json' };
import cardiorespiratory from './urgent/cardiorespiratory.json' with { type: 'json' };
import crisis from './urgent/crisis.json' with { type: 'json' };
import medical from './urgent/medical.json' with { type: 'json' };
import neurological from './urgent/neurological.json' with { type: 'json' };

/**
 * Made-up, model-labelled client messages that the classifier is trained on. Each file maps an
 * intent, which selects a wording within the topic, to its messages.
 */
export const EXAMPLES_BY_TOPIC = {
  urgent: { ...cardiorespiratory, ...neurological, ...medical, ...crisis },
  pain,
  soreness,
  illness,
  missed,
  reschedule,
  swap,
  'too-easy': tooEasy,
  'too-hard': tooHard,
  form,
  progress,
  motivation,
  nutrition,
  travel,
  thanks,
  other: { ...other, ...admin },
};
