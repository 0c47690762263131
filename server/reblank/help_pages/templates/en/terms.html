{% extends "layout.html" %}
{% block content %}
<section>
  <h2>Using Reblank</h2>
  <p>Reblank helps you turn papers into study material. By using it you accept these terms. If you are a minor, a parent or guardian must accept them for you.</p>
</section>
<section>
  <h2>Your content</h2>
  <p>Your scans remain yours. You let us process and store them only to run the app. Scan only what you have the right to copy, and never use Reblank to alter grades, certificates or other records.</p>
</section>
<section>
  <h2>Check the result</h2>
  <p>Automatic erasing and text recognition can make mistakes. Look over a page before you print or share it.</p>
</section>
<section>
  <h2>VIP subscriptions</h2>
  <ul>
    <li>The App Store or Google Play charges the price shown before you buy.</li>
    <li>A subscription renews until you cancel it in the store, at least 24 hours before the period ends.</li>
    <li>A free trial becomes a paid subscription unless you cancel before it ends.</li>
    <li>The store handles refunds. A purchase belongs to one Reblank account.</li>
  </ul>
</section>
<section>
  <h2>Practice library</h2>
  <p>Library papers are for your own study and teaching. Do not resell or republish them.</p>
</section>
<section>
  <h2>Limits and availability</h2>
  <p>An account can store up to {{ storage_limit_gigabytes }}&nbsp;GB of pictures and {{ row_limit_gigabytes }}&nbsp;GB of other data. We limit automated or excessive use, and the service may sometimes be unavailable. Export a copy of anything you cannot afford to lose.</p>
</section>
<section>
  <h2>Ending and changes</h2>
  <p>You can delete your account at any time on the Me tab. Cancel your subscription separately, in the store. We publish changes to these terms on this page. Nothing here limits your rights as a consumer.</p>
</section>
{% endblock %}
