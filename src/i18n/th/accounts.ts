import type { accounts as english } from '@/i18n/en/accounts';

export const accounts: typeof english = {
  appName: 'ระเบียง',
  tagline: 'เรียนและทำงานจากบ้าน ในแอปเดียว',
  name: 'ชื่อ-นามสกุล',
  email: 'อีเมล',
  password: 'รหัสผ่าน',
  newPassword: 'รหัสผ่านใหม่',
  passwordHint: 'อย่างน้อย 8 ตัวอักษร',
  signIn: {
    action: 'เข้าสู่ระบบ',
    forgotPassword: 'ลืมรหัสผ่าน',
    noAccount: 'ยังไม่มีบัญชี?',
  },
  signUp: {
    action: 'สมัครใช้งาน',
    title: 'สมัครใช้งาน',
    subtitle: 'บัญชีเดียว ใช้ได้ทั้งโรงเรียนและที่ทำงาน',
    submit: 'สร้างบัญชี',
  },
  forgot: {
    title: 'ลืมรหัสผ่าน',
    subtitle: 'เราจะส่งลิงก์ตั้งรหัสผ่านใหม่ไปที่อีเมลของคุณ',
    action: 'ส่งลิงก์',
    sentTitle: 'ตรวจสอบกล่องจดหมายของคุณ',
    sentMessage: 'หากอีเมลนี้มีบัญชีอยู่ เราได้ส่งลิงก์ให้แล้ว เปิดลิงก์บนโทรศัพท์เครื่องนี้ภายใน 1 ชั่วโมง',
  },
  reset: {
    title: 'ตั้งรหัสผ่านใหม่',
    subtitle: 'อุปกรณ์อื่นของคุณจะออกจากระบบ',
    action: 'บันทึกและเข้าสู่ระบบ',
  },
  signOut: {
    action: 'ออกจากระบบ',
    title: 'ออกจากระบบไหม',
    message: 'ข้อมูลและไฟล์ที่บันทึกไว้จะถูกลบออกจากเครื่องนี้',
    unsentWork: 'คุณมีงานที่ยังไม่ได้ส่ง หากออกจากระบบ งานเหล่านั้นจะถูกลบออกจากเครื่องนี้',
  },
  profile: {
    switchOrganisation: 'สลับองค์กร',
    language: 'ภาษา',
    theme: 'ธีม',
    themes: {
      system: 'ตามการตั้งค่าเครื่อง',
      light: 'สว่าง',
      dark: 'มืด',
    },
  },
  errors: {
    email_taken: 'อีเมลนี้มีบัญชีอยู่แล้ว โปรดเข้าสู่ระบบ',
    wrong_credentials: 'ข้อมูลเข้าสู่ระบบไม่ถูกต้อง',
    reset_link_invalid: 'ลิงก์นี้หมดอายุหรือถูกใช้ไปแล้ว โปรดขอลิงก์ใหม่',
  },
};
