import type { ByFault } from '../scoring/cues';

/** Why a cue matters, and one exercise that trains it. */
export interface Lesson {
  explanation: string;
  drill: string;
}

export const LESSONS: ByFault<Lesson> = {
  front_snap: {
    chamber: {
      explanation:
        'Your knee was still quite open when the kick began, so the leg swung instead of snapping. Pull your heel toward your seat as the knee comes up: the tighter the fold, the more room the foot has to gather speed.',
      drill:
        'With one hand on a wall, raise your knee and pull the heel in as far as is comfortable. Hold for two seconds, kick out slowly and step down. Do 10 on each leg.',
    },
    extension: {
      explanation:
        'Your foot turned back while the knee was still bent, which costs reach. Let the leg open until it is almost straight, and keep a little softness in the knee so that the muscles stop the kick, not the joint.',
      drill:
        'With one hand on a wall, aim a little lower than usual. Open the leg over a count of three until it is almost straight, then fold it back. Do 8 on each leg.',
    },
    overTurn: {
      explanation:
        'Your hips turned sideways as the leg went out, which pulls a front kick off its line. Keep both hip bones pointing at the target and send the knee straight ahead.',
      drill:
        'Rest your hands on your hip bones and kick slowly at belt height. Neither hand should get ahead of the other. Do 10 on each leg.',
    },
    support: {
      explanation:
        'Your standing foot slid or hopped during the kick, so some of its force went into catching your balance. Settle your weight over that foot first, with the knee slightly bent, and kick only as high as it can stay put.',
      drill:
        'Stand on a strip of tape. Throw 5 easy kicks just above knee height, checking after each that your foot is still on the tape. Do 3 sets on each leg.',
    },
    snap: {
      explanation:
        'Your leg hung or dropped after the kick, where it can be caught. Pull the heel back as soon as the leg is out, with the knee still up, and only then step down.',
      drill:
        'With one hand on a wall, hold your knee up and flick 5 light kicks, pulling the heel back in after each. Stop short of a straight knee. Do 3 sets on each leg.',
    },
  },
  side: {
    chamber: {
      explanation:
        'Your leg was only half folded before it went out, so it had little left to push with. Bend the knee tightly, heel close to your body and pointing at the target, then drive it out in a line.',
      drill:
        'Holding a chair back, draw your knee across your body and fold the leg as far as is comfortable. Hold for two seconds, push out slowly and step down. Do 8 on each leg.',
    },
    extension: {
      explanation:
        'Your push stopped while the knee was still bent, and a side kick does its work at the end. Drive the heel out until the leg is almost straight, keeping the knee soft.',
      drill:
        'Holding a chair back, push your heel out at thigh height over a count of three. Pause with the leg almost straight, then fold it back. Do 8 on each leg.',
    },
    underTurn: {
      explanation:
        'Your hips were still partly facing the target, so the leg kicked without your body behind it. Pivot until your standing heel points at the target and let the kicking hip roll over, with shoulder, hip and heel in one line.',
      drill:
        'Holding a chair back, fold your leg and pivot on the ball of the standing foot until its heel points at the target. Push out slowly, then turn back. Do 8 on each leg.',
    },
    overTurn: {
      explanation:
        'Your hips went past side-on and began to show your back, which hides the target from you and slows your return. End the pivot when shoulder, hip and heel line up.',
      drill:
        'Stand with your back a hand’s width from a wall and kick slowly along it, keeping your hips parallel to the wall and your eyes on the target. Do 8 on each leg.',
    },
    support: {
      explanation:
        'Your standing foot travelled across the floor during the kick. It should turn, which protects the knee, but on one spot: keep your weight over the ball of the foot and let the heel swing round.',
      drill:
        'Put the ball of your standing foot on a strip of tape. Fold, pivot and kick slowly just above knee height, then check that you are still on the tape. Do 10 on each leg.',
    },
    snap: {
      explanation:
        'Your leg fell from the kick instead of coming back, which pulls you off balance toward the target. Bring the knee back along the line it went out on, then put the foot down.',
      drill:
        'Holding a chair back, push out slowly and pull the knee back in quickly. Hold the fold for one second before you step down. Do 8 on each leg.',
    },
  },
  roundhouse: {
    chamber: {
      explanation:
        'Your leg came round nearly straight, which is slower and easier to see coming. Fold your heel toward your seat as the knee comes round, and let the shin whip out last.',
      drill:
        'With one hand on a wall, bring your knee round with the heel tucked in as far as is comfortable. Hold for two seconds, unfold slowly and step down. Do 8 on each leg.',
    },
    extension: {
      explanation:
        'Your knee was still bent at the farthest point of the kick, so it fell short. Aim a little beyond the target and let the leg open until it is almost straight, keeping the knee soft.',
      drill:
        'With one hand on a wall, point your knee just past a target at belt height. Unfold over a count of three until the leg is almost straight. Do 8 on each leg.',
    },
    underTurn: {
      explanation:
        'Your hips stayed facing the target, so the leg did the work alone. Pivot on the ball of your standing foot and turn the kicking hip over until you are nearly side-on. Let the foot turn with you, so that the knee never twists.',
      drill:
        'Without kicking, raise your folded leg and pivot until the kicking hip points at the target, then turn back. Do 10 on each leg, then 5 with a slow kick.',
    },
    overTurn: {
      explanation:
        'Your hips had turned past the target by the time the leg was out, which spends the power early and exposes your back. Arrive side-on just as the leg opens, and no farther.',
      drill:
        'With one hand on a wall, kick at half speed and pause for a second with your hip pointing at the target. Return the way you came. Do 8 on each leg.',
    },
    support: {
      explanation:
        'Your standing foot hopped or slid as you turned. It should pivot, which protects the knee, but on one spot: lift the heel a little and turn on the ball of the foot.',
      drill:
        'Put the ball of your standing foot on a strip of tape. Pivot out and back 10 times with your knee raised, then add a slow kick, staying on the tape. Change legs.',
    },
    snap: {
      explanation:
        'Your leg stayed long after the kick and dropped, where it can be caught. Fold the heel back as soon as the leg is out, with the knee still up, then turn back and step down.',
      drill:
        'With one hand on a wall, hold your knee up to the side and flick 5 light kicks, folding fully after each. Stop short of a straight knee. Do 3 sets on each leg.',
    },
  },
};

export const MUAY_THAI_NOTE =
  'A Thai roundhouse swings through by design, so it scores low on chamber and snap. If that is the kick you are training, go by the other three measures.';
