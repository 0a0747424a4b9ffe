import { defineStrings } from '@divit/domain/i18n/strings';

export const PRIVACY_SECTIONS = [
  'kept',
  'pupils',
  'why',
  'seen',
  'safety',
  'period',
  'rights',
] as const;

export const privacyStrings = defineStrings('privacyNotice', {
  en: {
    title: 'Privacy notice',
    summary:
      '{{operator}} runs this Divit server. It keeps what you enter in order to make your papers, shows your records to no other user, and deletes them when you ask.',
    kept: 'What is kept',
    keptText:
      'Your e-mail addresses and profile, the names of your signed-in devices, your document requests, your forum posts, reports and private messages, and the records that you enter.',
    pupils: 'Students and parents',
    pupilsText:
      'Your records can hold students’ names, numbers, homework, scores, height and weight, interview notes, and parents’ names and phones. Height, weight and some notes are health data. Enter only what your work needs and your school allows. National ID numbers in an imported list are dropped and never stored.',
    why: 'What it is used for',
    whyText:
      'Signing you in, keeping your phones in step, making and mailing your papers, and running the forum and messages. There is no advertising, tracking or analytics, and nothing is sold.',
    seen: 'Who can see it',
    seenText:
      'Other teachers see your display name, your forum posts and the messages that you send them, never your e-mail address. Administrators in the app see reported posts, and cannot open your records or messages. The papers that you ask for pass through the operator’s mail server. Those who maintain the server have technical access to its database.',
    safety: 'How it is protected',
    safetyText:
      'Data travels encrypted between your phone and the server. Your phone keeps a copy so that you can work offline: lock it with a passcode. Signing out removes that copy.',
    period: 'How long it is kept',
    periodText:
      'Until you delete it. The content of a requested paper is dropped once it is no longer needed for sending. When you delete your account, your forum posts stay without your name unless you have them erased, and a one-way mark that holds no name or address is kept so that your phones wipe themselves. Deleted data can remain in the operator’s backups until those expire.',
    rights: 'Your rights',
    rightsText:
      'In Profile you can correct your details, export everything and delete your account. Without the app, use {{deletionUrl}}. For any other request under Personal Data Protection Law No. 6698, write to {{contact}}.',
  },
  tr: {
    title: 'Aydınlatma metni',
    summary:
      'Bu Divit sunucusunu {{operator}} işletir. Girdiğiniz bilgileri belgelerinizi hazırlamak için saklar, kayıtlarınızı başka hiçbir kullanıcıya göstermez ve istediğinizde siler.',
    kept: 'Saklanan bilgiler',
    keptText:
      'E-posta adresleriniz ve profiliniz, oturum açtığınız cihazların adları, belge istekleriniz, forum gönderileriniz, bildirimleriniz, özel mesajlarınız ve girdiğiniz kayıtlar.',
    pupils: 'Öğrenciler ve veliler',
    pupilsText:
      'Kayıtlarınızda öğrencilerin adı, numarası, ödevleri, puanları, boy ve kilosu, görüşme notları ile velilerin adı ve telefonu bulunabilir. Boy, kilo ve bazı notlar sağlık verisidir. Yalnızca işinizin gerektirdiği ve okulunuzun izin verdiği bilgileri girin. Aktarılan listelerdeki T.C. kimlik numaraları ayıklanır, hiçbir zaman saklanmaz.',
    why: 'Kullanım amacı',
    whyText:
      'Giriş yapmanız, telefonlarınızın eşitlenmesi, belgelerinizin hazırlanıp gönderilmesi, forumun ve mesajların çalışması. Reklam, izleme ya da kullanım analizi yapılmaz; hiçbir bilgi satılmaz.',
    seen: 'Kimler görebilir',
    seenText:
      'Diğer öğretmenler adınızı, forum gönderilerinizi ve kendilerine yazdığınız mesajları görür; e-posta adresinizi göremez. Uygulamadaki yöneticiler bildirilen gönderileri görür; kayıtlarınızı ve mesajlarınızı açamaz. İstediğiniz belgeler işletenin posta sunucusundan geçer. Sunucunun bakımını yapanların veri tabanına teknik erişimi vardır.',
    safety: 'Nasıl korunur',
    safetyText:
      'Veriler telefonunuzla sunucu arasında şifreli taşınır. Çevrim dışı çalışabilmeniz için telefonunuzda bir kopya tutulur; telefonunuzu ekran kilidiyle koruyun. Çıkış yaptığınızda bu kopya silinir.',
    period: 'Saklama süresi',
    periodText:
      'Siz silene kadar. İstediğiniz belgenin içeriği, gönderim için gerekmediği anda silinir. Hesabınızı sildiğinizde forum gönderileriniz, silinmelerini istemezseniz adınız olmadan kalır; telefonlarınızdaki kopyaların da silinmesi için ad ve adres içermeyen tek yönlü bir iz saklanır. Silinen veriler, süreleri dolana kadar işletenin yedeklerinde kalabilir.',
    rights: 'Haklarınız',
    rightsText:
      'Profil ekranından bilgilerinizi düzeltebilir, tüm verilerinizi dışa aktarabilir ve hesabınızı silebilirsiniz. Uygulamanız yoksa {{deletionUrl}} adresini kullanın. 6698 sayılı Kişisel Verilerin Korunması Kanunu kapsamındaki diğer talepleriniz için {{contact}} adresine yazın.',
  },
});
