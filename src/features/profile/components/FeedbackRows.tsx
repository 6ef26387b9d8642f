import Mail from 'lucide-react-native/icons/mail';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { Dialog } from '@/shared/ui/Dialog';
import { Row } from '@/shared/ui/Row';
import { Tile } from '@/shared/ui/Tile';

import { feedbackAddress, openFeedbackMail } from '../services/openFeedbackMail';
import { openStoreReview } from '../services/openStoreReview';

const missingMessages = () => ({
  mail: {
    title: 'No mail app found',
    message: feedbackAddress()
      ? `Write to ${feedbackAddress()} from any mail service.`
      : 'Set one up, then try again.',
  },
  store: {
    title: 'No store to rate in',
    message:
      'This copy of the app did not come from an app store. You can say what you think by mail instead.',
  },
});

/** Send Feedback and Rate. Each says so when the device lacks what it needs. */
export function FeedbackRows() {
  const [missing, setMissing] = useState<'mail' | 'store'>();
  const sendFeedback = async () => setMissing((await openFeedbackMail()) ? undefined : 'mail');
  const [storeAsked, setStoreAsked] = useState(false);
  const rate = async () => ((await openStoreReview()) ? setStoreAsked(true) : setMissing('store'));
  return (
    <>
      <Row
        leading={<Tile icon={Mail} />}
        title="Send Feedback"
        meta="Opens your mail app"
        onPress={sendFeedback}
      />
      <Row leading={<Tile icon={Star} />} title="Rate" meta="Leave a review in the store" onPress={rate} />
      {storeAsked && (
        <Banner
          tone="note"
          message="No rating sheet?"
          detail="The store shows one only now and then, and only for a copy that came from it. You can use Send Feedback instead."
        />
      )}
      {missing && (
        <Dialog {...missingMessages()[missing]} closeLabel="Close" onClose={() => setMissing(undefined)}>
          {missing === 'store' && <Button label="Send Feedback" onPress={sendFeedback} />}
        </Dialog>
      )}
    </>
  );
}
