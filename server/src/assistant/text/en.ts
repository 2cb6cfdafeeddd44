export const en = {
    crisis: 'I’m sorry that you’re hurting, and I’m glad you said so. I’m automated, and you deserve a person right now. Call or text 988, or text HOME to 741741. Both are free, day and night. If you’re in danger, call 911.',
    crisisToldProvider:
        'I sent your care team an alert. They can’t see what you wrote, and no one watches Leeward around the clock, so please don’t wait for them.',
    crisisToldClinic:
        'I sent the clinic an alert. They can’t see what you wrote, and no one watches Leeward around the clock, so please don’t wait for them.',

    greeting:
        'Hello. I’m Leeward’s automated assistant. Ask me about appointments, billing, insurance, video or privacy.',
    thanks: 'You’re welcome. Ask again any time.',
    unsure: 'I’m not sure that I understood. I’m automated, and know only a few topics. Try one of these, or reach a person. If it can’t wait, tap “Get help now”.',
    reachProvider:
        'You can write to {{provider}}, who answers during working hours, or call the clinic. If it can’t wait, tap “Get help now”.',
    reachClinic: 'You have no provider at the moment, so please call the clinic. If it can’t wait, tap “Get help now”.',

    nothingBooked: 'You have no appointment coming up.',
    next_therapy50: 'Your next appointment is a therapy session with {{provider}} on {{time}}.',
    next_checkin25: 'Your next appointment is a check-in with {{provider}} on {{time}}.',
    joinNow: 'You can join it now.',
    proposed: 'A new time is waiting for your answer: {{time}}.',
    following: 'The one after that is on {{time}}.',
    howToBook:
        'You can book any free time from {{hours}} hours to {{days}} days ahead. You’ll see the price before you confirm.',
    fullyBooked:
        'You have {{limit}} appointments coming up, which is the most at one time. You can move one, or book another after your next.',
    cannotBook: 'Booking isn’t open for you at the moment. The clinic can tell you why, and help with what comes next.',
    alreadyStarted: 'Your current session has started, so it can no longer be moved or cancelled.',
    othersInCalendar: 'For a later appointment, open it in Calendar.',
    moveEarly:
        'Moving your appointment on {{time}} is free until {{deadline}}. Your {{amount, currency(USD)}} carries over.',
    moveLate:
        'Moving your appointment on {{time}} now would cost another {{amount, currency(USD)}}, and the first {{amount, currency(USD)}} would not be refunded.',
    moveUnpaid: 'Moving your appointment on {{time}} costs nothing.',
    movePolicy: 'A move with less than {{hours}} hours’ notice is charged as a new session.',
    cancelEarly:
        'Cancelling your appointment on {{time}} is free until {{deadline}}. You would get {{amount, currency(USD)}} back.',
    cancelLate: 'If you cancel your appointment on {{time}} now, the {{amount, currency(USD)}} for it is not refunded.',
    cancelUnpaid: 'Cancelling your appointment on {{time}} costs nothing.',
    cancelPolicy: 'A refund needs {{hours}} hours’ notice. If your provider cancels, you always get one.',
    howToJoin: 'Join opens {{minutes}} minutes before your session, on Home and on the appointment.',
    videoTrouble:
        'With no picture or sound, allow the camera and microphone for Leeward in your settings, and close other apps that use them. If the call stutters, move closer to your Wi-Fi or turn your camera off. You can leave and join again.',

    price_insurance:
        'Your copay is {{therapy, currency(USD)}} for a {{therapyMinutes}}-minute therapy session, and {{checkIn, currency(USD)}} for a {{checkInMinutes}}-minute check-in.',
    price_self_pay:
        'You pay {{therapy, currency(USD)}} for a {{therapyMinutes}}-minute therapy session, and {{checkIn, currency(USD)}} for a {{checkInMinutes}}-minute check-in.',
    paidBy_card: 'It goes on your card when you book.',
    paidBy_clinic: 'The clinic bills you, so Leeward needs no card.',
    cardOnFile:
        'Your card on file is the {{brand}} ending in {{last4}}. You can change it in Payments. Please don’t type a card number here.',
    noCard: 'You have no card on file. You can add one in Payments. Please don’t type a card number here.',
    noRefund: 'I see no refund on your account. If you expected one, the clinic can look into it.',
    refundPending:
        'Your refund of {{amount, currency(USD)}} from {{time}} hasn’t gone through yet. Leeward keeps trying, and there is nothing that you need to do.',
    refunded_card:
        'Your latest refund, {{amount, currency(USD)}}, went to your {{brand}} ending in {{last4}} on {{time}}. Your bank may take several days to show it.',
    refunded_clinic:
        'Your latest refund, {{amount, currency(USD)}}, was credited to your account with the clinic on {{time}}.',

    insuranceOnFile: 'Your insurance card is on file. If you have a new one, send me a photo of each side.',
    insuranceMissing: 'We don’t have both sides of your insurance card yet. You can send me a photo of each.',
    coverage: 'I can’t see what your plan covers. Your insurer or the clinic can tell you.',
    selfPaying: 'For now you pay for sessions yourself. To use insurance, choose it in your insurance details.',
    photoReceived:
        'Thanks, I have your photo. If it’s your insurance card, tell me which side and I’ll file it for the clinic. Otherwise it stays here, where only you can see it.',
    filed_front:
        'Filed as the front of your card, and your care coordinator can see it now. If the back has changed too, please send it.',
    filed_back: 'Filed as the back of your card, and your care coordinator can see it now.',

    PHQ9: 'mood questionnaire',
    GAD7: 'anxiety questionnaire',
    dueNow: 'Your {{name}} is due now.',
    dueLater: 'Your {{name}} is next due on {{time}}.',

    whoSees:
        'Your provider sees your intake, appointments, questionnaires, session ratings and your messages to them. Your care team can’t see your journal or this conversation.',
    whatIsShared:
        'If you write here about hurting yourself, they get an alert, without your words. You can download your data in Profile & settings.',
    deletion:
        'You can ask for your account to be deleted. Your journal, this conversation, your photos and your cards are erased. The clinic must keep your clinical record for a time, sealed. You’ll see the details before you decide.',
};

export type TSentence = keyof typeof en;
