{% extends "layout.html" %}
{% block content %}
<section class="highlighted">
  <h2>In short</h2>
  <p>We use your pages only to give you the result you asked for and, if you sign in, to back them up. We show no ads, sell no data and do not train models on your pages.</p>
</section>
<section>
  <h2>Erasing and converting a page</h2>
  <p>The app sends the cropped page to our server, whether or not you are signed in. We delete that upload when processing ends, and the result within an hour. A Word export sends the page’s text and pictures, and we keep no copy of that request. A photo’s location data, and whatever you crop away, are never sent.</p>
</section>
<section>
  <h2>Without an account</h2>
  <p>Your papers and mistakes are stored only on your device. The server knows the app by a random identifier, which we delete after six months without use.</p>
</section>
<section>
  <h2>With an account</h2>
  <ul>
    <li>We store your phone number or e-mail address, to sign you in.</li>
    <li>We store your folders, papers, touch-ups, recognised text, mistakes, tags, practice results and their images, to sync your devices.</li>
    <li>If you subscribe, we store the store’s purchase reference, your plan and its end date. We never see your payment details.</li>
  </ul>
</section>
<section>
  <h2>Who else receives data</h2>
  <p>Our e-mail or SMS provider receives your address or number to deliver the sign-in code. When you subscribe, Apple or Google receives your account’s random identifier, and confirms the subscription to us.</p>
  <p>To limit abuse, our server counts requests by network address. It keeps the address in scrambled form, for about two hours.</p>
</section>
<section>
  <h2>Camera and photos</h2>
  <p>The app uses the camera only while you scan, and reads only the photos that you pick.</p>
</section>
<section>
  <h2>Deleting your data</h2>
  <p>What you delete in the app is removed from the server after 30 days, and its images about a week later. Only its random identifier stays, so that your other devices delete it too.</p>
  <p>Deleting your account on the Me tab removes it and its images from the server within 24 hours. Your other devices remove their copies when they next connect. Backups are kept for at most 30 days.</p>
</section>
<section>
  <h2>Children</h2>
  <p>Children under 14, or under the age of consent where they live, should use Reblank with a parent or guardian. A parent or guardian can write to us to see, correct or delete a child’s data.</p>
</section>
{% endblock %}
