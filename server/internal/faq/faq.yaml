- title: Alerts
  entries:
    - id: sos-pressed
      question: What happens when the SOS button is pressed?
      answer: >-
        Everyone in the circle who gets alerts is notified straight away, and the app turns red. Kinbell also asks the
        watch where it is.


        The first person to tap “I’m handling this” takes the alert. The others see their name, and the watch is told
        that someone has answered. When it’s over, tap “Mark resolved” so everyone knows how it ended.
    - id: emergency-services
      question: Does Kinbell call emergency services or detect falls?
      answer: >-
        No. Kinbell tells the circle when the button is pressed, and nothing more. If the wearer may be in danger, call
        emergency services yourself.


        A short number such as 911 reaches the dispatcher near you, not the one near the wearer. If you live far away,
        an admin can save a direct number under Emergency info.
    - id: nobody-answers
      question: What if nobody answers an alert?
      answer: >-
        Kinbell keeps notifying the circle. An emergency repeats every minute for 15 minutes and then every 5 minutes,
        for up to 24 hours. A request for help repeats every 5 minutes. After 3 minutes, everyone who gets alerts is
        also emailed.


        If someone takes an alert but doesn’t resolve it, they get a reminder after 30 minutes, and everyone does after
        an hour.
    - id: need-backup
      question: I took an alert but can’t get there. What now?
      answer: >-
        Open the alert and tap “I need backup”. The others are notified as urgently as for a new alert. You can also
        call any of them, or emergency services, from the same screen.
    - id: false-alarm
      question: The button was pressed by accident. What should I do?
      answer: >-
        Call the wearer to make sure. Then tap “Mark resolved” and choose “False alarm”. The reminders stop and the
        circle is told. A resolved alert can’t be reopened, but another press always makes a new one.

- title: Notifications
  entries:
    - id: do-not-disturb
      question: Will I hear an alert on silent or Do Not Disturb?
      answer: >-
        Only if your phone allows it. On Android, open Profile, tap “Do Not Disturb” and let alerts override it.


        On an iPhone, open Settings, then Notifications, then Kinbell. Turn on Time Sensitive Notifications, and allow
        them in each Focus you use. The silent switch still mutes an alert unless Critical Alerts is offered there and
        turned on.


        To be sure, set your phone as you would at night and send yourself a test alert.
    - id: test-alert
      question: How can I check that alerts reach my phone?
      answer: >-
        Open Profile and tap “Send me a test alert”. It arrives the same way as a real alert, and only you get it. Do
        this again whenever you change phones or notification settings.


        Admins can see who in the circle can get alerts under Circle members.
    - id: choose-notifications
      question: Can I choose which notifications I get?
      answer: >-
        Yes. In Profile you can switch messages, low battery, watch offline and missed medication on or off. Your choice
        applies to all your circles. Alerts can’t be switched off in the app.

- title: The watch
  entries:
    - id: pair-watch
      question: How do I pair a watch?
      answer: >-
        Turn the watch on and tap “Pair a watch” under Your circles. If you’re already in a circle, tap the wearer’s
        name on Home to get there. Enter the watch’s 15-digit IMEI and the 6-digit code on its screen. A code lasts 10
        minutes. Add the wearer’s details, and you become the admin of their circle.
    - id: watch-offline
      question: What does it mean when the watch is “Offline”?
      answer: >-
        The watch hasn’t been heard from for an hour. It may be switched off, out of battery or out of signal. A press
        of the button can’t reach the circle until the watch reconnects, so check on the wearer another way.


        Members who can see watch vitals get one notification when it goes offline and another when it’s back, unless
        they turned that off in Profile.
    - id: low-battery
      question: Will I know when the battery is low?
      answer: >-
        Members who can see watch vitals get one notification when the battery falls to 15% and the watch isn’t
        charging, unless they turned that off in Profile. There’s no second one until it has been charged and runs low
        again.
    - id: replace-watch
      question: What if the watch is lost or replaced?
      answer: >-
        An admin can disconnect or replace it: open Circle members, then the wearer’s watch and details. The circle
        keeps its members and history. Anyone who pairs the old watch later sees none of it.

- title: Circle and privacy
  entries:
    - id: who-sees-what
      question: Who sees what?
      answer: >-
        Admins see everything. For each other member, an admin chooses whether they can use messages, see the location,
        see the watch’s battery and signal, get alerts, and edit the planner. Every member can read the planner.


        Someone who gets alerts but can’t see the location gets them without a position. Your own phone’s location is
        never read.
    - id: invite
      question: How do I invite someone?
      answer: >-
        An admin opens Circle members and invites them by email or phone. They get an 8-character code that works once
        and lasts 7 days. After creating an account, they enter the code to join.
    - id: emergency-info
      question: Who can see the door code and medical details?
      answer: >-
        Members who get alerts can read the emergency info, and only admins can edit it. Members who aren’t admins see
        the door code only while an alert is unresolved. None of it is ever put in a notification or email.
    - id: retention
      question: How long is information kept?
      answer: >-
        Locations and battery reports are kept for 30 days, apart from the latest one. Alerts are kept for 2 years,
        along with where they happened. Deleting a circle deletes its history.

- title: Messages, location and planner
  entries:
    - id: message-ticks
      question: What do the ticks on a message mean?
      answer: >-
        “Sent” means Kinbell has it. “Delivered” means it reached the watch. “Acknowledged” means the wearer confirmed
        it. A clock means it’s waiting on your phone and will go once you’re online.


        “Failed to send” means it’s still only on your phone: tap “Retry”. “Not delivered” means it didn’t reach the
        watch: tap “Send again”.


        The circle shares one conversation, so every member who can message the wearer can read what you write.
    - id: location-accuracy
      question: How exact is the location?
      answer: >-
        The watch uses GPS or nearby Wi-Fi, and is probably somewhere inside the circle around the pin. A location more
        than 30 minutes old is marked stale. “Locate now” asks the watch for a new one, at most once a minute. If the
        watch doesn’t answer within 90 seconds, the app says so.
    - id: missed-task
      question: Why does a task show as missed?
      answer: >-
        It wasn’t confirmed on the watch within an hour of its time. The wearer may still have done it, and it changes
        to done if they confirm it later. A missed medication also sends a notification.


        Planner times are always the wearer’s local time, wherever you are.

- title: Your account
  entries:
    - id: forgot-password
      question: What if I forget my password?
      answer: >-
        Tap “Forgot password?” on the sign-in screen and we’ll email you a link. It works once and lasts an hour.
        Setting a new password signs you out everywhere, so sign in again on each phone to keep getting alerts.
    - id: sign-out
      question: Do I get alerts after signing out?
      answer: >-
        Not on that phone. Stay signed in to keep getting them; the app doesn’t need to be open. You can be signed in on
        several phones at once.
    - id: delete-account
      question: What happens if I delete my account?
      answer: >-
        You leave all your circles, and your name, email address and phone number are erased. Your messages and your
        part in past alerts stay, shown as “Former member”. If you’re a circle’s only admin, make someone else an admin
        or delete that circle first.
