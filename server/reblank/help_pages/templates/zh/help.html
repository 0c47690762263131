{% extends "layout.html" %}
{% block content %}
<section>
  <h2>扫描与擦除</h2>
  <details>
    <summary>怎样拍得更清楚？</summary>
    <p>把试卷放平，光线均匀，让四个角都在画面里。边框不准时可以拖动四角。一次最多可拍 20 页。</p>
  </details>
  <details>
    <summary>笔迹没擦净，或题目被擦掉</summary>
    <p>打开这一页，点“手动修补”：用“擦除”去掉残留的笔迹，用“恢复”找回题目。如果提示有建议检查的地方，先从那里看起。原卷一直保留，随时可以对比。</p>
  </details>
  <details>
    <summary>页面一直在等待</summary>
    <p>擦除笔迹和图片转 Word 需要联网。恢复网络后，只要应用开着就会自动继续。如果失败，请点“重试”。笔记模式不需要联网。</p>
  </details>
  <details>
    <summary>怎样打印空白卷？</summary>
    <p>打开试卷，点“打印”并选择打印机。如果手机找不到打印机，可以点“保存 PDF”，再到别处打印。</p>
  </details>
  <details>
    <summary>错题本怎么用？</summary>
    <p>用错题模式拍照，框出每道错题。对着空白题目重做，再记下做对还是做错。连续做对三次就算掌握。</p>
  </details>
</section>
<section>
  <h2>账号</h2>
  <details>
    <summary>一定要注册账号吗？</summary>
    <p>拍照、擦除、练习和导出 PDF 都不需要账号。登录后可以备份试卷、在其他设备上查看，以及开通 VIP。已经拍好的内容会转入你的账号。</p>
  </details>
  <details>
    <summary>另一台手机上看不到试卷</summary>
    <p>请在两台手机上用同一种方式登录：手机号和邮箱是两个不同的账号。然后在“我的”里点“立即同步”，先从有试卷的那台开始。</p>
  </details>
  <details>
    <summary>云端能存多少？</summary>
    <p>每个账号可存 {{ storage_limit_gigabytes }}&nbsp;GB 图片，以及 {{ row_limit_gigabytes }}&nbsp;GB 文字、修补和练习记录。任一项存满后，新内容只保存在本机。删除的试卷约五周后释放空间。</p>
  </details>
  <details>
    <summary>怎样删除我的数据？</summary>
    <p>在“我的”里点“注销账号并删除数据”；没有登录时，点“删除本机数据”。删除后无法恢复，应用商店的订阅也不会因此取消。</p>
  </details>
</section>
<section>
  <h2>VIP</h2>
  <details>
    <summary>VIP 有哪些权益？</summary>
    <p>免费用户每天可以导出三次，为标准画质并带有小水印。VIP 可以不限次数导出无水印的高清文件，还可以生成错题 PDF 和 Word 文档、下载题库试卷。</p>
  </details>
  <details>
    <summary>怎样取消或恢复 VIP？</summary>
    <p>请在 App Store 或 Google Play 的订阅设置里取消。换手机后登录同一个账号即可；如果没有显示 VIP，请从“我的”打开 VIP 页面，点“恢复购买”。</p>
  </details>
</section>
{% endblock %}
