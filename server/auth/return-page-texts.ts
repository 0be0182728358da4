export const RETURN_PAGE_TEXTS = {
  en: {
    title: 'Finish signing in',
    warning:
      'Continue only if you just pressed Sign in, in the Descant app. If you did not, close this page.',
    action: 'Continue to Descant',
    closeHint: 'You can close this window and return to Descant.',
  },
  es: {
    title: 'Termine de iniciar sesión',
    warning:
      'Continúe solo si acaba de tocar Iniciar sesión en la aplicación Descant. Si no, cierre esta página.',
    action: 'Continuar a Descant',
    closeHint: 'Puede cerrar esta ventana y volver a Descant.',
  },
  fr: {
    title: 'Terminer la connexion',
    warning:
      'Continuez seulement si vous venez d’appuyer sur Se connecter dans l’application Descant. Sinon, fermez cette page.',
    action: 'Continuer vers Descant',
    closeHint: 'Vous pouvez fermer cette fenêtre et revenir à Descant.',
  },
  de: {
    title: 'Anmeldung abschließen',
    warning:
      'Fahren Sie nur fort, wenn Sie gerade in der Descant-App auf Anmelden getippt haben. Schließen Sie sonst diese Seite.',
    action: 'Weiter zu Descant',
    closeHint: 'Sie können dieses Fenster schließen und zu Descant zurückkehren.',
  },
  pt: {
    title: 'Concluir o acesso',
    warning:
      'Continue somente se você acabou de tocar em Entrar no aplicativo Descant. Caso contrário, feche esta página.',
    action: 'Continuar para o Descant',
    closeHint: 'Você pode fechar esta janela e voltar ao Descant.',
  },
};

export type ReturnPageLanguage = keyof typeof RETURN_PAGE_TEXTS;
